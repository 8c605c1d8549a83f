import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useColors } from '@/components/useColors';
import { useLocale } from '@/features/Settings/useLocale';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();
const WAITING_REQUEST = { routes: [{ name: 'Home' }, { name: 'Consent' }] };

function showConsent(navigation) {
  const names = navigation.getRootState().routes.map(({ name }) => name);
  if (names.includes('Consent')) navigation.dispatch(StackActions.popTo('Consent'));
  else if (names.at(-1) === 'Scanner') navigation.dispatch(StackActions.replace('Consent'));
  else navigation.navigate('Consent');
}

function Screens({ status }) {
  const navigation = useNavigationContainerRef();
  const { direction } = useLocale();
  const link = useSelector((state) => status === 'unlocked' && state.incoming.link);
  useEffect(() => {
    if (link && navigation.isReady()) showConsent(navigation);
  }, [link, navigation]);

  const screenOptions = { headerShown: false, contentStyle: { backgroundColor: useColors().ink } };
  return (
    <NavigationContainer
      ref={navigation}
      direction={direction}
      documentTitle={{ enabled: false }}
      initialState={link ? WAITING_REQUEST : undefined}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(SCREENS[status]).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Each session status has a stack of its own, so that no screen outlives the lock. */
export default function Navigator() {
  const status = useSelector((state) => state.session.status);
  return status === 'starting' ? null : <Screens key={status} status={status} />;
}
