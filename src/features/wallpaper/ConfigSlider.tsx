import type { ReactElement } from 'react';

import { CONFIG_RANGES } from '@/domain/wallpaper/config';
import { Slider } from '@/ui/Slider';

import type { ConfigEditor } from './use-wallpaper-config';

type ConfigSliderProps = {
  editor: ConfigEditor;
  field: keyof typeof CONFIG_RANGES;
  label: string;
  accessibleName?: string;
  unit?: string;
  isDisabled?: boolean;
};

export function ConfigSlider({ editor, field, ...sliderProps }: ConfigSliderProps): ReactElement {
  return (
    <Slider
      {...sliderProps}
      {...CONFIG_RANGES[field]}
      value={editor.config[field]}
      onPreview={(value) => editor.previewChanges({ [field]: value })}
      onCommit={(value) => editor.commitChanges({ [field]: value })}
    />
  );
}
