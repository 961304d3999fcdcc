import { useIsPremium, useLocale } from '../../hooks/useStores';
import { WHITE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ArtworkButton } from '../event/ArtworkButton';
import { CapsuleHero, CapsuleScene } from './CapsuleScene';
import { Envelope } from './Envelope';

/** For an event without a capsule. */
export function CapsuleIntro({ onWrite }: { onWrite(): void }) {
  const { t } = useLocale();
  const isPremium = useIsPremium();
  return (
    <CapsuleScene
      footer={
        <>
          {!isPremium && (
            <AppText variant="caption" color={WHITE} isCentered>
              {t('capsule.premiumNote')}
            </AppText>
          )}
          <ArtworkButton
            label={t('capsule.write')}
            icon={isPremium ? 'create-outline' : 'lock-closed-outline'}
            color={WHITE}
            onPress={onWrite}
          />
        </>
      }
    >
      <CapsuleHero
        percent={0}
        envelope={<Envelope sealIcon="heart" />}
        title={t('capsule.introTitle')}
        message={t('capsule.introMessage')}
      />
    </CapsuleScene>
  );
}
