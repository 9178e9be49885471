import { act, renderHook } from '@testing-library/react-native';

import { buildGroup } from '../../../test/support/builders';
import { createTestStore } from '../../../test/support/createTestStore';
import { StoreContext } from '../../contexts/StoreContext';
import { useGroupForm } from './useGroupForm';

function useFormSnapshot(group) {
  const { getValues, setValue, formState } = useGroupForm(group);

  return { getValues, setValue, isDirty: formState.isDirty };
}

async function renameWhileIntervalSyncs() {
  const { store } = await createTestStore();
  const { result, rerender } = renderHook(useFormSnapshot, {
    initialProps: buildGroup(),
    wrapper: ({ children }) => <StoreContext value={store}>{children}</StoreContext>,
  });

  await act(async () => result.current.setValue('name', 'Brunch', { shouldDirty: true }));
  rerender(buildGroup({ intervalDays: 3 }));

  return result.current;
}

it('combines a typed field with a field that sync changed', async () => {
  const form = await renameWhileIntervalSyncs();

  expect(form.getValues()).toMatchObject({ name: 'Brunch', intervalDays: '3' });
});

it('still has unsaved changes after a sync', async () => {
  const form = await renameWhileIntervalSyncs();

  expect(form.isDirty).toBe(true);
});
