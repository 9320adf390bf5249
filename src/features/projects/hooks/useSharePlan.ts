import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../shared/domain/entities';
import { useDateFormatter } from '../../../shared/i18n';
import { useShare } from '../../../shared/services';
import { redactOtherAddresses } from '../domain/nextSteps';
import { buildNextStepsText, buildProjectShareText } from '../domain/shareText';

export function useSharePlan(plan: Plan) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const { shareText } = useShare();
  const { title } = plan.project;

  return {
    shareProject: () => {
      void shareText({
        subject: title,
        text: buildProjectShareText(plan, t, dateFormatter),
      });
    },
    shareNextSteps: (address: string) => {
      void shareText({
        subject: redactOtherAddresses(title, plan, address),
        text: buildNextStepsText(plan, address, t, dateFormatter),
      });
    },
  };
}
