import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import Notice from './Notice';

const toast = (kind) =>
  function ToastNotice({ text1, isVisible }) {
    return (
      <View className="w-full max-w-[480px] px-5">
        {isVisible && <Notice kind={kind} text={text1} announce />}
      </View>
    );
  };
const LOOKS = { success: toast('good'), error: toast('error') };

export default function Toasts() {
  return <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + 56} visibilityTime={6000} />;
}
