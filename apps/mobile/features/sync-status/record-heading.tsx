import type { LucideIcon } from 'lucide-react-native';
import type { RecordChange } from '@/api/records';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { joinDetails } from '@/i18n/labels';
import type { Tone } from '@/theme/colors';
import { describeRecord, type DescriptionContext } from './describe-record';

interface RecordHeadingProps {
  change: RecordChange;
  context: DescriptionContext;
  icon: LucideIcon;
  tone: Tone;
}

export function RecordHeading({ change, context, icon, tone }: RecordHeadingProps) {
  const { name, parentName } = describeRecord(change, context);
  const subtitle = joinDetails(context.t(`terms.recordTypes.${change.recordType}`), parentName);
  return <ListRow isFlush leading={<IconTile icon={icon} tone={tone} />} title={name} subtitle={subtitle} />;
}
