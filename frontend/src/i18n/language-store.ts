import { DEFAULT_LANGUAGE, toLanguage, type Language } from '@humraah/contract';
import { create } from 'zustand';

interface LanguageState {
  phoneLanguage: Language;
  /** Null while the app follows the phone. */
  chosenLanguage: Language | null;
}

export const useLanguageStore = create<LanguageState>(() => ({
  phoneLanguage: DEFAULT_LANGUAGE,
  chosenLanguage: null,
}));

function selectLanguage(state: LanguageState): Language {
  return state.chosenLanguage ?? state.phoneLanguage;
}

export function getLanguage(): Language {
  return selectLanguage(useLanguageStore.getState());
}

export function useLanguage(): Language {
  return useLanguageStore(selectLanguage);
}

/** Takes a code or a tag, such as `hi` or `hi-IN`. A language that we lack reads as English. */
export function setPhoneLanguage(tag: string | null): void {
  const phoneLanguage = toLanguage(tag?.split('-')[0]);
  if (phoneLanguage === useLanguageStore.getState().phoneLanguage) return;
  useLanguageStore.setState({ phoneLanguage });
}

export function chooseLanguage(chosenLanguage: Language | null): void {
  useLanguageStore.setState({ chosenLanguage });
}
