import { zodResolver } from '@hookform/resolvers/zod';
import { companySchema, type Company } from '@humraah/contract';
import Building from 'lucide-react-native/icons/building';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { api } from '@/api/api';
import { describeFailure } from '@/api/describe-failure';
import { useCompany } from '@/api/receipts';
import { useAction } from '@/api/use-action';
import { Button, FieldMessage, FormTextField, MenuRow } from '@/components';
import { FormSheet } from '@/components/form-sheet';
import { t } from '@/i18n';

/** Shows the company that is named on the user's receipts, and opens the form that changes it. */
export function CompanyRow(): ReactElement {
  const { data: company, isFetching, refetch } = useCompany();
  const [isEditing, setIsEditing] = useState(false);
  const whileMissing = isFetching ? undefined : t('receipts.company.notLoaded');

  return (
    <>
      <MenuRow
        icon={Building}
        tone="neutral"
        label={t('receipts.company.title')}
        caption={company ? describeCompany(company) : whileMissing}
        onPress={() => {
          setIsEditing(true);
          if (!company) void refetch();
        }}
      />
      {isEditing && company && (
        <CompanySheet company={company} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function describeCompany({ name, gstin }: Company): string {
  return [name, gstin].filter(Boolean).join('\n') || t('receipts.company.none');
}

interface CompanySheetProps {
  company: Company;
  onClose: () => void;
}

function CompanySheet({ company, onClose }: CompanySheetProps): ReactElement {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(companySchema),
    defaultValues: company,
  });
  // The failure is shown in the sheet, where the keyboard cannot cover it.
  const save = useAction(api.saveCompany, { onSuccess: onClose, onError: () => undefined });
  const submit = (): void => void handleSubmit((typed) => save.mutate(typed))();

  return (
    <FormSheet
      title={t('receipts.company.title')}
      subtitle={t('receipts.company.hint')}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('receipts.company.name')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('gstin')}
      />
      <FormTextField
        control={control}
        name="gstin"
        label={t('receipts.company.gstin')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {save.error && <FieldMessage error={describeFailure(save.error)} />}
      <Button label={t('common.save')} loading={save.isPending} onPress={submit} />
    </FormSheet>
  );
}
