import { findIndicator } from '@/charting/indicators/catalogue';
import type { IndicatorSetting } from '@/charting/layout';
import { changeChartLayout } from '@/stores/chartLayouts';
import { pushToast } from '@/stores/toasts';

import { ParameterSheet } from './ParameterSheet';

interface IndicatorEditorProps {
  token: string;
  indicators: IndicatorSetting[];
  settingIndex: number;
  onClose: () => void;
}

export function removeIndicator(
  token: string,
  indicators: IndicatorSetting[],
  settingIndex: number,
) {
  changeChartLayout(token, { indicators: indicators.filter((_, index) => index !== settingIndex) });
  pushToast({
    tone: 'info',
    message: 'Indicator removed',
    action: { label: 'Undo', onPress: () => changeChartLayout(token, { indicators }) },
  });
}

export function IndicatorEditor({
  token,
  indicators,
  settingIndex,
  onClose,
}: IndicatorEditorProps) {
  const setting = indicators[settingIndex];
  const definition = setting && findIndicator(setting.id);
  if (!definition) return null;
  return (
    <ParameterSheet
      title={definition.name}
      description={definition.description}
      parameters={definition.parameters}
      values={setting.params}
      onSave={(params) => {
        changeChartLayout(token, {
          indicators: indicators.map((other) =>
            other === setting ? { ...setting, params } : other,
          ),
        });
        onClose();
      }}
      onRemove={() => {
        onClose();
        removeIndicator(token, indicators, settingIndex);
      }}
      onClose={onClose}
    />
  );
}
