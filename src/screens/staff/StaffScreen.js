import { STAFF_PERMISSIONS } from '@dawnstall/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useMembersQuery } from '../../api/members';
import { usePlanQuery } from '../../api/plan';
import { IconAvatar, InitialsAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { QueryView } from '../../components/QueryView';
import { formatPhone, joinCaption } from '../../utils/formatNames';
import { PermissionTable } from './PermissionTable';

const PERMISSION_TONES = {
  owner: 'warning',
  manager: 'info',
  clerk: 'success',
};

function MemberRow({ member, isReadOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, permission } = member;
  const phone = formatPhone(member.phone);
  return (
    <ListRow
      leading={
        name ? <InitialsAvatar name={name} /> : <IconAvatar icon={UserRound} />
      }
      title={name ?? phone}
      caption={name ? phone : t('staff.addName')}
      badge={
        isReadOnly && (
          <Badge label={t('plan.readOnly.label')} icon={Lock} tone="warning" />
        )
      }
      onPress={() => navigation.navigate('MemberForm', { memberId: id })}
    >
      <Badge
        label={t(`business.permissions.${permission}`)}
        tone={PERMISSION_TONES[permission]}
      />
    </ListRow>
  );
}

function MemberSection({ members, status }) {
  const { t } = useTranslation();
  const readOnlyUserIds = usePlanQuery().data?.readOnlyUserIds ?? [];
  const sectionMembers = members.filter(member => member.status === status);
  return (
    sectionMembers.length > 0 && (
      <>
        <SectionHeading
          title={joinCaption(
            t(`staff.statuses.${status}`),
            sectionMembers.length,
          )}
        />
        <RowCard>
          {sectionMembers.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              isReadOnly={readOnlyUserIds.includes(member.userId)}
            />
          ))}
        </RowCard>
      </>
    )
  );
}

export function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMembersQuery();
  return (
    <Screen>
      <StackHeader title={t('staff.title')} />
      <SyncBanner />
      <QueryView query={query}>
        {members => (
          <ScreenContent canRefresh>
            <MemberSection members={members} status="active" />
            <MemberSection members={members} status="invited" />
            {members.length === 1 && (
              <EmptyState
                illustration="people"
                title={t('staff.emptyTitle')}
                message={t('staff.emptyMessage')}
                isCompact
              />
            )}
            <PermissionTable
              title={t('staff.permissionsTitle')}
              permissions={STAFF_PERMISSIONS}
            />
          </ScreenContent>
        )}
      </QueryView>
      {query.data && (
        <Footer>
          <Button
            label={t('staff.invite')}
            icon={UserPlus}
            onPress={() => navigation.navigate('MemberForm')}
          />
        </Footer>
      )}
    </Screen>
  );
}
