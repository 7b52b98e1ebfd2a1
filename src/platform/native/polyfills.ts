// Hermes has no Intl.PluralRules, without which i18next applies English plural forms to Korean.
import 'intl-pluralrules';
// Hermes has no TextDecoder, which pako needs to inflate to text.
import 'fast-text-encoding';
