import type { LucideIcon } from 'lucide-react-native';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { IconTile } from '~/components/ui/icon-tile';
import { Text } from '~/components/ui/text';
import { useServices } from '~/features/services-context';
import { useAppSelector } from '~/store/hooks';
import { selectAllPairedDevices } from '~/store/paired-devices-slice';
import type { NearbyDesktop } from '~/store/sync-slice';
import type { Tone } from '~/theme/colors';
import { selectInvitations, selectIsOffline } from '../sync-selectors';

interface MessageCardProps {
    icon: LucideIcon;
    tone?: Tone;
    title: string;
    message: string;
    children?: ReactNode;
}

function MessageCard({ icon, tone, title, message, children }: MessageCardProps): ReactNode {
    return (
        <Card aria-live="polite" className="mt-1 items-center py-6">
            <IconTile icon={icon} tone={tone} size={72} isRound />
            <Text role="heading" variant="heading" align="center" className="mt-3.5">
                {title}
            </Text>
            <Text color="text-secondary" align="center" className="mt-1.5 max-w-sm">
                {message}
            </Text>
            {children}
        </Card>
    );
}

function InvitationCard({ invitation }: { invitation: NearbyDesktop }): ReactNode {
    const { t } = useTranslation();
    const { sync } = useServices();

    function acceptInvitation(): void {
        sync.invitations.dismissInvitation(invitation.instanceName);
        sync.pairing.startPairing(invitation);
    }

    return (
        <MessageCard
            icon={MonitorSmartphone}
            title={t('pairing.invitationTitle', { name: invitation.name })}
            message={t('pairing.invitationMessage')}>
            <ButtonRow className="mt-5 self-stretch">
                <Button
                    variant="secondary"
                    label={t('pairing.decline')}
                    onPress={() => sync.invitations.dismissInvitation(invitation.instanceName)}
                />
                <Button label={t('pairing.accept')} onPress={acceptInvitation} />
            </ButtonRow>
        </MessageCard>
    );
}

function PermissionCard(): ReactNode {
    const { t } = useTranslation();
    const { platform, notices } = useServices();

    function openSettings(): void {
        platform.permissions.openSystemSettings().catch(() => notices.showNotice({ message: t('sync.permissionMessage') }));
    }

    return (
        <MessageCard icon={ShieldAlert} tone="warning" title={t('sync.permissionTitle')} message={t('sync.permissionMessage')}>
            <Button className="mt-5" label={t('actions.openSettings')} onPress={openSettings} />
        </MessageCard>
    );
}

/** The card at the top of the Sync tab, for the status with the highest priority. */
export function StatusCard(): ReactNode {
    const { t } = useTranslation();
    const isPermissionDenied = useAppSelector(state => state.sync.permission === 'denied');
    const invitation = useAppSelector(state => selectInvitations(state).at(0));
    const isOffline = useAppSelector(selectIsOffline);
    const hasDevices = useAppSelector(state => selectAllPairedDevices(state).length > 0);

    if (isPermissionDenied) return <PermissionCard />;
    if (invitation) return <InvitationCard invitation={invitation} />;
    if (isOffline) return <MessageCard icon={WifiOff} title={t('sync.noWifiTitle')} message={t('sync.noWifiMessage')} />;
    return hasDevices ? null : <MessageCard icon={MonitorSmartphone} title={t('sync.introTitle')} message={t('sync.introMessage')} />;
}
