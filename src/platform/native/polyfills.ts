// Hermes has no Intl.PluralRules, without which i18next applies English plural forms to Korean.
import 'intl-pluralrules';
// Hermes has no TextDecoder, which `decodeShareLink` needs to read the inflated payload.
import 'fast-text-encoding';
