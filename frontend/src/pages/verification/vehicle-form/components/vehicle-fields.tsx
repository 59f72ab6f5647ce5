import { VEHICLE_SEATS, vehicleClassSchema, type VehicleDetails } from '@humraah/contract';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import {
  Card,
  CarFromSide,
  ChoiceRow,
  Column,
  FormTextField,
  Row,
  SectionTitle,
  Stepper,
  Text,
} from '@/components';
import { t } from '@/i18n';

const TYPICAL_MODELS = {
  mini: 'WagonR, Swift, i10',
  sedan: 'Dzire, Aura, City',
  suv: 'Innova, Ertiga, Scorpio',
};

function forExample(example: string): string {
  return t('verification.vehicle.forExample', { example });
}

interface VehicleFieldsProps {
  control: Control<VehicleDetails>;
  focus: (field: keyof VehicleDetails) => void;
}

export function VehicleFields({ control, focus }: VehicleFieldsProps): ReactElement {
  function leadsTo(field: keyof VehicleDetails): Omit<TextInputProps, 'style'> {
    return {
      autoCorrect: false,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focus(field),
    };
  }

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="plate"
          label={t('verification.vehicle.plate')}
          placeholder={forExample('KA 01 AB 1234')}
          autoCapitalize="characters"
          {...leadsTo('make')}
        />
        <Row gap="md" align="flex-start">
          <Column grow>
            <FormTextField
              control={control}
              name="make"
              label={t('verification.vehicle.make')}
              placeholder={forExample('Maruti')}
              autoCapitalize="words"
              {...leadsTo('model')}
            />
          </Column>
          <Column grow>
            <FormTextField
              control={control}
              name="model"
              label={t('verification.vehicle.model')}
              placeholder={forExample('Swift')}
              autoCapitalize="words"
              {...leadsTo('colour')}
            />
          </Column>
        </Row>
        <FormTextField
          control={control}
          name="colour"
          label={t('verification.vehicle.colour')}
          placeholder={forExample(t('verification.vehicle.white'))}
          returnKeyType="done"
        />
        <Row gap="md">
          <Column grow>
            <Text variant="row">{t('verification.vehicle.seats')}</Text>
            <Text variant="caption">{t('verification.vehicle.seatsHint')}</Text>
          </Column>
          <Controller
            control={control}
            name="seats"
            render={({ field }) => (
              <Stepper
                {...VEHICLE_SEATS}
                label={t('verification.vehicle.seats')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Row>
      </Card>

      <Controller
        control={control}
        name="class"
        render={({ field }) => (
          <Column role="radiogroup" gap="sm">
            <SectionTitle title={t('verification.vehicle.class')} />
            {vehicleClassSchema.options.map((vehicleClass) => (
              <ChoiceRow
                key={vehicleClass}
                label={t(`common.vehicleClass.${vehicleClass}`)}
                caption={forExample(TYPICAL_MODELS[vehicleClass])}
                leading={<CarFromSide vehicleClass={vehicleClass} width={64} />}
                selected={vehicleClass === field.value}
                onPress={() => field.onChange(vehicleClass)}
              />
            ))}
          </Column>
        )}
      />
    </>
  );
}
