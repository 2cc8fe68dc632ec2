import { useTranslation } from 'react-i18next';

import { CreditRow } from '../components/account/CreditRow';
import {
  Banner,
  LabelBlock,
  ListGroup,
  Logo,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '../components/common';
import { useServices } from '../services';

const FONT_CREDITS = [
  { name: 'Comfortaa', url: 'https://github.com/alexeiva/comfortaa' },
  { name: 'Inter', url: 'https://github.com/rsms/inter' },
];

export function AboutScreen() {
  const { t } = useTranslation(['account', 'common']);
  const { appVersion } = useServices().config;
  return (
    <Screen title={t('common:screens.about')} testID="about-screen">
      <Row>
        <Logo />
        <LabelBlock
          title="Voral"
          titleVariant="title"
          description={t('about.version', { version: appVersion })}
        />
      </Row>
      <Text>{t('about.summary')}</Text>
      <Banner
        icon="alert-outline"
        tone="warning"
        title={t('about.disclaimerTitle')}
        message={t('common:disclaimer')}
      />
      <SectionTitle title={t('about.data')} />
      <ListGroup>
        <CreditRow
          name="OpenStreetMap"
          credit={t('about.credits.roads')}
          url="https://www.openstreetmap.org/copyright"
        />
        <CreditRow
          name="Google Maps"
          credit={t('about.credits.maps')}
          url="https://www.google.com/help/legalnotices_maps/"
        />
      </ListGroup>
      <Text variant="secondary" color="textMuted">
        {t('about.otherSources')}
      </Text>
      <SectionTitle title={t('about.design')} />
      <ListGroup>
        {FONT_CREDITS.map(({ name, url }) => (
          <CreditRow key={name} name={name} credit={t('about.credits.font', { name })} url={url} />
        ))}
        <CreditRow
          name="Material Design Icons"
          credit={t('about.credits.icons')}
          url="https://pictogrammers.com/library/mdi/"
        />
      </ListGroup>
    </Screen>
  );
}
