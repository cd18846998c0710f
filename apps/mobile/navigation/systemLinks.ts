import { isRunningInExpoGo } from 'expo';
import { createURL, getInitialURL } from 'expo-linking';
import { LINK_SCHEME } from '@/constants/product';

export const systemLinks = {
  // The system hands over only the https links of the host that the app was built for.
  prefixes: isRunningInExpoGo() ? [createURL('/')] : [`${LINK_SCHEME}://`, 'https://*'],
  // React Navigation would wait only 150 ms, and drop the link that started the app on a slow phone.
  getInitialURL,
};
