// Hermes has no Intl.PluralRules, and i18next would throw and catch an error for every count.
import 'intl-pluralrules';
