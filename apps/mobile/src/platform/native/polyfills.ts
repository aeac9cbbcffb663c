import 'intl-pluralrules';
import { install as installCrypto } from 'react-native-quick-crypto';

// Hermes has no `crypto.getRandomValues` or `Intl.PluralRules`.
installCrypto();
