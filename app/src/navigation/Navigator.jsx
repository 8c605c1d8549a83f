import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { useColors } from '@/components/useColors';
import { useLocale } from '@/features/Settings/useLocale';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

export default function Navigator() {
  const status = useSelector((state) => state.session.status);
  const { direction } = useLocale();
  const screenOptions = { headerShown: false, contentStyle: { backgroundColor: useColors().ink } };
  if (status === 'starting') return null;

  return (
    <NavigationContainer direction={direction} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(SCREENS[status]).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
