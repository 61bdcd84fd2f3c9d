import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCrewQuery, useRenameCrewMutation } from '../../../api/api.generated';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { LIMITS } from '../../../domain/limits.generated';
import { useFieldRules } from '../../../i18n/useFieldRules';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryContent, TextRequestSheet } from '../../remoteData';
import { CrewActionList } from '../components/CrewActionList';
import { InviteCard } from '../components/InviteCard';
import { MemberList } from '../components/MemberList';

export function CrewMembersScreen({ route }: ScreenProps<'CrewMembers'>): ReactElement {
  const { t } = useTranslation();
  const { crewId } = route.params;
  const rules = useFieldRules();
  const query = useGetCrewQuery({ crewId });
  const [renameCrew] = useRenameCrewMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Screen header={<StackHeader title={query.currentData?.name} />}>
      <QueryContent query={query} skeletonHeights={[150, 260]} isInline>
        {(crew) => (
          <>
            <InviteCard crew={crew} />
            <MemberList crew={crew} />
            <CrewActionList crew={crew} onRename={() => setIsRenaming(true)} />
          </>
        )}
      </QueryContent>
      {isRenaming && (
        <TextRequestSheet
          title={t('crews.rename')}
          field={{ label: t('crews.name'), autoCapitalize: 'words' }}
          initialText={query.currentData?.name}
          schema={rules.text(LIMITS.crewName.max)}
          submitLabel={t('common.save')}
          onSubmit={(name) => renameCrew({ crewId, renameCrewRequest: { name } })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
