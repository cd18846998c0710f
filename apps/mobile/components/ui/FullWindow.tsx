import { Modal, type ModalProps } from 'react-native';

/** Left to itself, a modal turns an iPhone that is held sideways upright. */
const ANY_WAY_UP: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** A modal that reaches under the system's bars, as the app does. */
export const FullWindow = (props: ModalProps) => (
  <Modal statusBarTranslucent navigationBarTranslucent supportedOrientations={ANY_WAY_UP} {...props} />
);
