import { type ReactElement, useTransition } from 'react';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { type PermissionService } from '@/store/permissions/permissionsSlice';
import { requestPermission } from '@/store/permissions/permissionThunks';
import { colors } from '@/theme/colors';
import { StepIntroduction } from './StepIntroduction';

const APPEARANCES = {
  healthStore: {
    color: colors.health,
    icon: 'heart',
    firstBenefit: 'flame',
    secondBenefit: 'speedometer',
  },
  notifier: {
    color: colors.accent,
    icon: 'notifications',
    firstBenefit: 'sunny',
    secondBenefit: 'moon',
  },
} as const;

const BENEFITS = ['firstBenefit', 'secondBenefit'] as const;

interface PermissionStepProps {
  service: PermissionService;
  onContinue(): void;
}

export function PermissionStep({ service, onContinue }: PermissionStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isRequesting, startRequest] = useTransition();
  const appearance = APPEARANCES[service];

  async function requestAndContinue(): Promise<void> {
    await dispatch(requestPermission(service));
    onContinue();
  }

  return (
    <ScreenContent
      footer={
        <>
          <Button
            title={getText(`onboarding.${service}.action`)}
            isBusy={isRequesting}
            onPress={() => startRequest(requestAndContinue)}
          />
          <Button title={getText('common.notNow')} variant="plain" onPress={onContinue} />
        </>
      }
    >
      <StepIntroduction
        icon={appearance.icon}
        color={appearance.color}
        title={getText(`onboarding.${service}.title`)}
        message={getText(`onboarding.${service}.message`)}
      >
        <ListGroup>
          {BENEFITS.map((benefit) => (
            <ListRow
              key={benefit}
              leading={<IconTile icon={appearance[benefit]} color={appearance.color} />}
              title={getText(`onboarding.${service}.${benefit}.title`)}
              subtitle={getText(`onboarding.${service}.${benefit}.detail`)}
            />
          ))}
        </ListGroup>
      </StepIntroduction>
    </ScreenContent>
  );
}
