import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import 'intl-pluralrules';
import { install as installCrypto } from 'react-native-quick-crypto';

// Hermes has no `crypto.getRandomValues`, `TextDecoder` or `Intl.PluralRules`.
installCrypto();
Object.assign(globalThis, { TextDecoder });
