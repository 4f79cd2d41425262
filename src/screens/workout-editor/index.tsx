import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/buttons/button';
import { WorkoutNotFound } from '@/components/feedback/not-found';
import { TextField } from '@/components/forms/text-field';
import { FormScreen } from '@/components/layout/form-screen';
import { StackHeader } from '@/components/layout/headers';
import { UnsavedChangesGuard } from '@/components/overlays/unsaved-changes-guard';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH, type Workout } from '@/domain/schema';
import { collapseWhitespace } from '@/domain/text';
import { useUpdateWorkoutMutation, useStoredWorkout } from '@/hooks/use-workouts';
import { i18n } from '@/locale';

const workoutFormSchema = z.object({
    title: z
        .string()
        .overwrite(collapseWhitespace)
        .min(1, i18n.t('summary.editor.titleMissing'))
        .max(MAX_TITLE_LENGTH, i18n.t('errors.tooLong', { count: MAX_TITLE_LENGTH })),
    notes: z
        .string()
        .trim()
        .max(MAX_NOTES_LENGTH, i18n.t('errors.tooLong', { count: MAX_NOTES_LENGTH })),
});

function WorkoutForm({ workout }: { workout: Workout }): ReactElement {
    const { t } = useTranslation();
    const update = useUpdateWorkoutMutation(workout.id);
    const {
        control,
        handleSubmit,
        formState: { isDirty, dirtyFields },
    } = useForm({
        resolver: zodResolver(workoutFormSchema),
        defaultValues: { title: workout.title, notes: workout.notes },
    });

    // An untouched field is left out, so that it cannot overwrite an edit from another device.
    const submitForm = handleSubmit(({ title, notes }) =>
        update.mutate({ ...(dirtyFields.title && { title }), ...(dirtyFields.notes && { notes }) }),
    );

    return (
        <FormScreen header={<StackHeader title={t('summary.editor.title')} />}>
            <TextField
                control={control}
                name="title"
                label={t('summary.editor.titleLabel')}
                enterKeyHint="done"
            />
            <TextField
                control={control}
                name="notes"
                label={t('summary.notes')}
                placeholder={t('summary.addNotes')}
                hint={
                    workout.visibility === 'followers' ? t('summary.editor.sharedHint') : undefined
                }
                multiline
            />
            <Button label={t('common.save')} onPress={submitForm} />
            <UnsavedChangesGuard isDirty={isDirty} isSaved={update.isSuccess} />
        </FormScreen>
    );
}

export function WorkoutEditorScreen(): ReactElement {
    const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
    const workout = useStoredWorkout(workoutId);

    return workout ? <WorkoutForm workout={workout} /> : <WorkoutNotFound />;
}
