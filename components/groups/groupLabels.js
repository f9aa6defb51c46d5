import { colors } from '../../styles/tokens';
import { formatCount } from '../../utils/text';

/** The viewer's part in the group as a `Tag`'s props, or null for an outsider. */
export function getMembershipTag({ viewerState, viewerRole }) {
  if (viewerState === 'requested') {
    return { label: 'Requested', color: colors.secondary };
  }
  if (viewerRole === 'organiser') {
    return { label: 'Organiser', color: colors.notice };
  }
  return viewerState === 'active' ? { label: 'Member', color: colors.link } : null;
}

/** The one fact that a group's card highlights: pending requests, the viewer's part in it, or its join policy. */
export function getGroupTag(group) {
  if (group.pendingRequestCount > 0) {
    return { label: formatCount(group.pendingRequestCount, 'request'), color: colors.pink };
  }
  const policyTag = group.joinPolicy === 'open' ? { label: 'Open', color: colors.success } : { label: 'Approval' };
  return getMembershipTag(group) ?? policyTag;
}
