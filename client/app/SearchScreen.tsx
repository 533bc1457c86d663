import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Page } from '@/components/ui/Page';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { RecentDestinations } from '@/modules/search/RecentDestinations';
import { GuideChips, RoadsideChips } from '@/modules/search/SearchChips';
import { SearchField } from '@/modules/search/SearchField';
import { SearchResults } from '@/modules/search/SearchResults';
import { useSearchWarmUp } from '@/modules/search/useSearchWarmUp';

export function SearchScreen() {
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const near = useWhereabouts();

  useSearchWarmUp();

  const empty = text === '';
  useFocusEffect(
    useCallback(() => {
      if (empty) field.current?.focus();
    }, [empty])
  );

  const complete = useCallback((completion: string) => {
    setText(completion);
    field.current?.focus();
  }, []);

  return (
    <Page>
      <SearchField ref={field} text={text} onChange={setText} />
      <GuideChips />
      {query ? (
        <SearchResults query={query} near={near} onComplete={complete} />
      ) : (
        <>
          <RoadsideChips onSearch={setText} />
          <RecentDestinations near={near} />
        </>
      )}
    </Page>
  );
}
