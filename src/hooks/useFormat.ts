import { useMemo } from 'react';
import { createFormat } from '../i18n/format';
import { useSetting } from './useSettings';

export function useFormat() {
  const language = useSetting('language');
  return useMemo(() => createFormat(language), [language]);
}
