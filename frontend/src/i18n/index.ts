export {
  chooseLanguage,
  getLanguage,
  setPhoneLanguage,
  useLanguage,
  useLanguageStore,
} from './language-store';
export { t, type TextKey } from './translate';
