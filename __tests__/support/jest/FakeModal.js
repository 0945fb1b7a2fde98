import MockModal from '@react-native/jest-preset/jest/mocks/Modal';
import { Platform } from 'react-native';

/** Adds the dismiss event, which the real Modal sends only on iOS, to React Native's mock. */
export class FakeModal extends MockModal {
  componentDidUpdate(previousProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }
}
