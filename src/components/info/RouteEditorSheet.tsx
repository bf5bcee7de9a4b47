import type { ReactElement } from 'react';

import { useStoreDispatch } from '@/hooks/useStore';
import { useZodForm } from '@/hooks/useZodForm';
import { deleteRoute, saveRoute } from '@/redux/thunks/infoThunks';
import { showToast } from '@/services/toasts';
import type { EvacuationRoute } from '@/types/info';
import { routeSchema } from '@/validations/info';

import { FormTextField } from '../form/FormTextField';
import { EditorSheet } from '../layout/EditorSheet';

interface RouteEditorSheetProps {
  /** Absent when adding. */
  route?: EvacuationRoute;
  onClose: () => void;
}

export function RouteEditorSheet({ route, onClose }: RouteEditorSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { control, formState, handleSubmit, setFocus } = useZodForm(routeSchema, {
    name: route?.name ?? '',
    steps: route?.steps ?? '',
    meetingPoint: route?.meetingPoint ?? '',
  });

  return (
    <EditorSheet
      title={route ? 'Edit route' : 'Add a route'}
      isDirty={formState.isDirty}
      onClose={onClose}
      onSave={handleSubmit(async (values) => {
        await dispatch(saveRoute({ ...values, id: route?.id }));
        showToast('Saved');
        onClose();
      })}
      deletion={
        route && {
          label: 'Delete route',
          title: 'Delete this route?',
          message: `“${route.name}” will be removed, with its steps and meeting point.`,
          onDelete: async () => {
            await dispatch(deleteRoute(route.id));
            showToast('Route deleted');
            onClose();
          },
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="On foot to higher ground"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('steps')}
      />
      <FormTextField
        control={control}
        name="steps"
        label="Steps"
        hint="Put each step on its own line. They are numbered for you."
        multiline
      />
      <FormTextField
        control={control}
        name="meetingPoint"
        label="Meeting point"
        hint="Somewhere everyone can find without a phone."
      />
    </EditorSheet>
  );
}
