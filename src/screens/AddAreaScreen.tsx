import { useTranslation } from 'react-i18next';
import { DownloadForm } from '../components/areas/DownloadForm';
import { WithMunicipalities } from '../components/areas/WithMunicipalities';
import { Button } from '../components/common/Button';
import { PageMessage } from '../components/common/PageMessage';
import { findMunicipality, provinceOf } from '../lib/provinces';
import type { StackProps } from './routes';

export function AddAreaScreen({ navigation, route }: StackProps<'AddArea'>) {
  const { t } = useTranslation();
  const { municipalityCode } = route.params;
  return (
    <WithMunicipalities province={provinceOf(municipalityCode)}>
      {municipalities => {
        const municipality = findMunicipality(municipalities, municipalityCode);
        return municipality ? (
          <DownloadForm
            municipality={municipality}
            onStarted={() => navigation.popTo('Home', { screen: 'Areas' })}
          />
        ) : (
          <PageMessage title={t('areas.notListedTitle')} text={t('failure.notListed')}>
            <Button
              label={t('areas.chooseProvince')}
              onPress={() => navigation.replace('Provinces')}
            />
          </PageMessage>
        );
      }}
    </WithMunicipalities>
  );
}
