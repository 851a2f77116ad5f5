import type { Birthplace } from '@fsf/contract/profile';
import { useState } from 'react';

import { loadCitySearch, type CitySearch } from './cities/city-search';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';
import { XIcon } from './icons';
import { PickerButton } from './picker-button';
import { Row } from './row';
import { SearchSheet } from './search-sheet';

type CityList = { status: 'loading' | 'failed' } | { status: 'ready'; searchCities: CitySearch };

async function loadCityList(): Promise<CityList> {
  try {
    return { status: 'ready', searchCities: await loadCitySearch() };
  } catch {
    return { status: 'failed' };
  }
}

function findCityOptions(cityList: CityList, query: string) {
  if (cityList.status !== 'ready') return [];
  return cityList.searchCities(query).map(({ name, region, zone, longitude }, index) => ({
    value: index,
    label: name,
    detail: region,
    birthplace: { name: `${name}, ${region}`, zone, longitude },
  }));
}

function getEmptyText({ status }: CityList, query: string): string {
  if (status === 'loading') return 'Loading the list of places…';
  if (status === 'failed') return 'The list of places couldn’t load. Connect, then open it again.';
  return query.trim()
    ? 'No place matches. Type its name in Latin letters, or try the nearest large town.'
    : 'Type the town or city of birth. The nearest large town is close enough.\n\nPlaces from GeoNames (CC BY 4.0). Time zones © OpenStreetMap contributors (ODbL).';
}

type Props = FieldProps & {
  value: Birthplace | undefined;
  onChange: (birthplace: Birthplace | undefined) => void;
};

export function BirthplaceField({ label, hint, error, value, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [cityList, setCityList] = useState<CityList>({ status: 'loading' });

  function openSheet() {
    setIsOpen(true);
    void loadCityList().then(setCityList);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row>
        <PickerButton
          label={label}
          value={value?.name}
          placeholder="Search for a town or city"
          isInvalid={Boolean(error)}
          onPress={openSheet}
          style={{ flex: 1 }}
        />
        {value && (
          <IconButton icon={XIcon} label="Remove the place" onPress={() => onChange(undefined)} />
        )}
      </Row>
      {isOpen && (
        <SearchSheet
          title={label}
          findOptions={(query) => findCityOptions(cityList, query)}
          getEmptyText={(query) => getEmptyText(cityList, query)}
          onSelect={({ birthplace }) => onChange(birthplace)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
