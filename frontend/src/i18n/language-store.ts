import { create } from 'zustand';

export type Language = 'en' | 'hi';

interface LanguageState {
  phoneLanguage: Language;
  /** Null while the app follows the phone. */
  chosenLanguage: Language | null;
}

export const useLanguageStore = create<LanguageState>(() => ({
  phoneLanguage: 'en',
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
  const phoneLanguage = tag?.split('-')[0] === 'hi' ? 'hi' : 'en';
  if (phoneLanguage === useLanguageStore.getState().phoneLanguage) return;
  useLanguageStore.setState({ phoneLanguage });
}

export function chooseLanguage(chosenLanguage: Language | null): void {
  useLanguageStore.setState({ chosenLanguage });
}
