export {
  chooseLanguage,
  getLanguage,
  setPhoneLanguage,
  useLanguage,
  useLanguageStore,
  type Language,
} from './language-store';
export { t, type TextKey } from './translate';
