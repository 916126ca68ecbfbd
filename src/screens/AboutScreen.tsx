import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AboutSection } from '../components/about/AboutSection';
import { ChevronRightIcon, ExternalLinkIcon } from '../components/common/icons';
import { Label } from '../components/common/Label';
import { ListRow } from '../components/common/ListRow';
import { Segments } from '../components/common/Segments';
import { TabPage } from '../components/common/TabPage';
import { useApp } from '../context/AppContext';
import { useOpenLink } from '../hooks/useDevice';
import { useChangeSettings, useSetting } from '../hooks/useSettings';
import { COORDINATE_FORMATS } from '../lib/coordinateText';
import { LANGUAGES } from '../lib/settings';
import { layout } from '../styles/theme';
import type { TabProps } from './routes';

const LANGUAGE_NAMES = { es: 'Español', en: 'English' };
const PRIVACY_PARTS = ['ours', 'google', 'servers'] as const;
const SOURCE_LICENCES = [
  ['cadastre', 'https://www.catastro.hacienda.gob.es/webinspire/documentos/Licencia.pdf'],
  ['ign', 'https://www.ign.es/resources/licencia/Condiciones_licenciaUso_IGN.pdf'],
  ['osm', 'https://www.openstreetmap.org/copyright'],
] as const;

export function AboutScreen({ navigation }: TabProps<'About'>) {
  const { t } = useTranslation();
  const { device } = useApp();
  const change = useChangeSettings();
  const openLink = useOpenLink();
  const language = useSetting('language');
  const coordFormat = useSetting('coordFormat');

  return (
    <TabPage title={t('tabs.About')} subtitle={t('about.version', { version: device.appVersion })}>
      <ScrollView contentContainerStyle={layout.list}>
        <AboutSection title={t('about.settings')}>
          <Segments
            label={t('about.language')}
            options={LANGUAGES}
            value={language}
            nameOf={code => LANGUAGE_NAMES[code]}
            onChange={code => change({ language: code })}
          />
          <Segments
            label={t('about.coordinates')}
            options={COORDINATE_FORMATS}
            value={coordFormat}
            nameOf={format => t(`parcel.facts.${format}`)}
            onChange={format => change({ coordFormat: format })}
          />
        </AboutSection>
        <AboutSection title={t('about.disclaimer')}>
          <ListRow
            title={t('about.readDisclaimer')}
            hint={t('about.disclaimerSummary')}
            endIcon={ChevronRightIcon}
            onPress={() => navigation.navigate('Disclaimer')}
          />
        </AboutSection>
        <AboutSection title={t('about.privacy')}>
          {PRIVACY_PARTS.map(part => (
            <Label key={part} quiet={part !== 'ours'}>
              {t(`about.privacyText.${part}`)}
            </Label>
          ))}
        </AboutSection>
        <AboutSection title={t('about.sources')}>
          {SOURCE_LICENCES.map(([source, url]) => (
            <ListRow
              key={source}
              role="link"
              title={t(`about.source.${source}.title`)}
              hint={t(`about.source.${source}.text`)}
              endIcon={ExternalLinkIcon}
              onPress={() => openLink(url)}
            />
          ))}
        </AboutSection>
        <AboutSection title={t('about.licences')}>
          <ListRow
            title={t('about.licencesRow')}
            hint={t('about.licencesHint')}
            endIcon={ChevronRightIcon}
            onPress={() => navigation.navigate('Licences')}
          />
        </AboutSection>
      </ScrollView>
    </TabPage>
  );
}
