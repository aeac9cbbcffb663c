import type { ServerUser } from '@waxwing/client';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList, SearchField, Section, StateView, useAnnouncement } from '../../../components';
import { useBackAction } from '../../../navigation/useBackAction';
import { useAdminReload, useServerUsers } from '../../../store/admin-queries';
import { spacing } from '../../../theme';
import type { Viewer } from '../permissions';
import { UserButton } from './UserButton';
import { UserSheet } from './UserSheet';

export function UsersTab({ viewer }: { readonly viewer: Viewer }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'users' });
  const [query, setQuery] = useState('');
  const [selectedUser, setSelectedUser] = useState<ServerUser | null>(null);
  const users = useServerUsers(query);
  const reload = useAdminReload();
  useBackAction(query !== '', () => setQuery(''));
  useAnnouncement(users.items?.length === 0 ? t('empty.title') : null);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      </View>
      <CardList
        list={users}
        onRefresh={reload}
        explanation={query === '' ? t('explanation') : undefined}
        errorTitle={t('loadFailed')}
        emptyState={
          <StateView icon={SearchX} title={t('empty.title')} message={t('empty.message')} />
        }
        getKey={({ address }) => address}
        renderItem={({ item }) => (
          <Section>
            <UserButton user={item} viewer={viewer} onPress={setSelectedUser} />
          </Section>
        )}
      />
      <UserSheet user={selectedUser} viewer={viewer} onClose={() => setSelectedUser(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
