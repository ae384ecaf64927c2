import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

type Props = { icon: IconName; tone?: Tone; size?: number; subjectId?: string };

export function IconWell({ icon, tone = 'neutral', size = 40, subjectId }: Props) {
  const { background, foreground } = TONES[tone];
  return (
    <Disc size={size} color={background} subjectId={subjectId}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </Disc>
  );
}
