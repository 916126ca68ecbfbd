import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMunicipalities } from '../../hooks/useAreas';
import { useIsOnline } from '../../hooks/useDevice';
import { kindOf } from '../../lib/failure';
import type { Province } from '../../lib/provinces';
import type { Municipality } from '../../ports/cadastre';
import { Button } from '../common/Button';
import { PageMessage } from '../common/PageMessage';
import { Spinner } from '../common/Spinner';

interface Props {
  province: Province | undefined;
  children(municipalities: Municipality[]): ReactNode;
}

/** Loads a province's list from the cadastre, and stands in for the page until it is there. */
export function WithMunicipalities({ province, children }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useMunicipalities(province);

  if (data) {
    return children(data);
  }
  if (!isOnline) {
    return <PageMessage title={t('areas.listOfflineTitle')} text={t('areas.listOfflineText')} />;
  }
  if (!error || isFetching) {
    return <Spinner fillsPage />;
  }
  return (
    <PageMessage title={t('areas.listFailedTitle')} text={t(`failure.${kindOf(error)}`)}>
      <Button label={t('common.retry')} onPress={refetch} />
    </PageMessage>
  );
}
