import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MAX_ROUTE_NAME_LENGTH,
  routeUpdateSchema,
  type RouteSummary,
} from '@bunchline/core/contract/routes.ts';
import { Button } from '#mobile/components/ui/Button.tsx';
import { FormTextField } from '#mobile/components/ui/FormTextField.tsx';
import { Sheet, type SheetProps } from '#mobile/components/ui/Sheet.tsx';
import { useAccount } from '#mobile/lib/hooks/useAccount.ts';
import { useFormSubmit } from '#mobile/lib/hooks/useFormSubmit.ts';

interface RenameRouteSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  route: RouteSummary;
}

export function RenameRouteSheet({ route, isVisible, onClose }: RenameRouteSheetProps): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const { routes } = useAccount();
  const form = useForm({ resolver: zodResolver(routeUpdateSchema), values: { name: route.name } });
  const { submitForm, isSubmitting } = useFormSubmit(form, 'name', async ({ name }) => {
    await routes.changeRoute({ type: 'rename', routeId: route.id, name });
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('detail.rename')}
      footer={
        <Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('detail.nameLabel')}
        invalidMessage={t('detail.nameInvalid', { maxLength: MAX_ROUTE_NAME_LENGTH })}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
