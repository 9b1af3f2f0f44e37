import { install } from 'react-native-quick-crypto';

// Defines the global crypto object, which uuid requires and Hermes lacks.
install();
