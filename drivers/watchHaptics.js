import { Vibration } from 'react-native';

// expo-haptics' pulses last under 0.1 s, which is easy to miss on a moving wrist.
// A pattern alternates silence and vibration, in milliseconds.
export default {
  signalSelection: () => Vibration.vibrate(60),
  signalSuccess: () => Vibration.vibrate([0, 150, 100, 150, 100, 500]),
  signalWarning: () => Vibration.vibrate([0, 600, 250, 600]),
};
