import { askToConfirm } from '../../../components/overlay/dialogs';
import { showFailure } from '../../../components/overlay/toasts';
import type { ScreenAccount } from '../../../state/account';
import type { OnHeld } from '../../../state/capture';
import { SHARE_LABEL, videoIntakeOf } from '../../../state/videos';

/** A dialog, since the user has moved on and believes that the video is in the log. */
export function offerHeldVideo(account: ScreenAccount): OnHeld {
  return (video) => {
    const message = `${video.problem} It stays on this phone until you delete it, so that you can send it another way.`;
    askToConfirm({ title: 'The video is not attached', message, confirmLabel: SHARE_LABEL, cancelLabel: 'Later' })
      .then((wanted) => (wanted ? videoIntakeOf(account).share(video) : undefined))
      .catch(showFailure);
  };
}
