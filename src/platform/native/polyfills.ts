// Hermes has no Intl.PluralRules, without which i18next applies English plural forms to Korean.
import 'intl-pluralrules';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, which `decodeShareLink` takes from the global scope.
Object.assign(globalThis, { TextDecoder });
