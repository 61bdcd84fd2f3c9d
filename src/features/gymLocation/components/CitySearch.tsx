import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type CityResult, useSearchCitiesQuery } from '../../../api/api.generated';
import { SearchField } from '../../../components/common/forms/SearchField';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { LIMITS } from '../../../domain/limits.generated';
import { QueryContent } from '../../remoteData';
import { useDebouncedValue } from '../hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 250;

interface CitySearchProps {
  text: string;
  onChangeText: (text: string) => void;
  onSelect: (cityId: number) => void;
}

export function CitySearch({ text, onChangeText, onSelect }: CitySearchProps): ReactElement {
  const { t } = useTranslation();
  const query = useDebouncedValue(text.trim().slice(0, LIMITS.cityQuery.max), SEARCH_DELAY_MS);
  const search = useSearchCitiesQuery({ query }, { skip: query === '' });

  function renderResults(cities: CityResult[]): ReactElement {
    if (cities.length === 0) return <Notice message={t('gymLocation.unknownCity', { query })} />;
    return (
      <ListCard>
        {cities.map(({ id, name, region, country }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={region ? t('gymLocation.area', { region, country }) : country}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <>
      <SearchField label={t('gymLocation.searchCity')} value={text} onChangeText={onChangeText} />
      {text !== '' && query !== '' && (
        // `data` keeps the previous results on screen while the next ones load.
        <QueryContent
          query={{ ...search, currentData: search.data }}
          skeletonHeights={[64]}
          isInline
        >
          {renderResults}
        </QueryContent>
      )}
    </>
  );
}
