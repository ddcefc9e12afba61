import {trigger} from 'react-native-haptic-feedback';

export function playImpact() {
  trigger('impactLight');
}
