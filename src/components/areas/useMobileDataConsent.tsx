import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

/** Starts a download at once on Wi-Fi, and asks first on a metered connection. */
export function useMobileDataConsent(start: (mayUseMobileData: boolean) => unknown) {
  const { t } = useTranslation();
  const { device } = useApp();
  const [isAsking, setAsking] = useState(false);

  function answer(mayUseMobileData: boolean) {
    setAsking(false);
    start(mayUseMobileData);
  }

  return {
    begin: () => (device.connection.getState() === 'metered' ? setAsking(true) : answer(false)),
    dialog: isAsking && (
      <Dialog
        title={t('areas.mobileTitle')}
        text={t('areas.mobileText')}
        onCancel={() => setAsking(false)}
      >
        <Button label={t('areas.allowMobile')} onPress={() => answer(true)} />
        <Button kind="secondary" label={t('areas.waitForWifi')} onPress={() => answer(false)} />
      </Dialog>
    ),
  };
}
