import QueryScreen from '../../components/layout/QueryScreen';
import StoreForm from '../../components/stores/StoreForm';
import { useUpdateStore } from '../../hooks/stores/storeMutations';
import useStore from '../../hooks/stores/useStore';

export default function EditStoreScreen({ navigation, route }) {
  const storeQuery = useStore(route.params.storeId);
  const updateStore = useUpdateStore(route.params.storeId);

  return (
    <QueryScreen query={storeQuery} title="Edit store">
      {(store) => (
        <StoreForm
          title="Edit store"
          submitLabel="Save changes"
          defaultValues={store}
          mutation={updateStore}
          onSaved={() => navigation.goBack()}
        />
      )}
    </QueryScreen>
  );
}
