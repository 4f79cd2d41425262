import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/community/avatar';
import { ListRow } from '@/components/layout/list';
import { ActionSheet } from '@/components/overlays/action-sheet';
import { createPersonQuery } from '@/crud/community';
import { chooseAvatar, removeAvatar } from '@/crud/media';
import { useAccountWrite } from '@/hooks/use-account-write';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useSession } from '@/hooks/use-session';
import { showToast } from '@/stores/toast';

export function AvatarRow(): ReactElement {
    const { t } = useTranslation();
    const session = useSession();
    const person = useLiveQuery(createPersonQuery, session.userId).value?.person;
    const sendRemoval = useAccountWrite(removeAvatar);
    const { mutate: pickAvatar } = useMutation({
        mutationFn: () => chooseAvatar(session),
        onError: () => showToast(t('community.photos.addFailed')),
    });
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    return (
        <>
            <ListRow
                icon={Camera}
                label={t('community.avatar.label')}
                accessory={person && <Avatar person={person} />}
                onPress={person?.avatarPath ? () => setIsSheetOpen(true) : pickAvatar}
            />
            {isSheetOpen && (
                <ActionSheet
                    title={t('community.avatar.label')}
                    actions={[
                        {
                            label: t('community.avatar.choose'),
                            icon: ImagePlus,
                            onPress: pickAvatar,
                        },
                        {
                            label: t('community.avatar.remove'),
                            icon: Trash,
                            isDestructive: true,
                            onPress: sendRemoval,
                        },
                    ]}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
