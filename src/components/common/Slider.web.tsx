import type { CSSProperties } from 'react';
import { TOUCH } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import type { SliderProps } from './Slider';

const THUMB = 'appearance: none; width: 20px; height: 20px; border: 0; border-radius: 50%; background: currentColor';

/** `pan-y` keeps a sideways drag from the browser, which would go back a page. */
const CSS = `
.slider { appearance: none; flex: 1; min-width: 0; height: ${TOUCH}px; margin: 0; cursor: pointer; touch-action: pan-y;
  background: linear-gradient(to right, currentColor var(--filled), var(--track) 0) center / 100% 4px no-repeat }
.slider::-webkit-slider-thumb { ${THUMB} }
.slider::-moz-range-thumb { ${THUMB} }
.slider:focus-visible { outline: 2px solid currentColor; border-radius: 4px }`;

/** The browser's own range input, which takes focus and the arrow keys. */
export function Slider({ label, valueText, value, min = 0, max, step, onChange }: SliderProps) {
  const { colours } = useTheme();
  const style = {
    color: colours.accent,
    '--track': colours.rule,
    '--filled': `${(100 * (value - min)) / (max - min)}%`,
  };
  return (
    <>
      <style href="slider" precedence="default">
        {CSS}
      </style>
      <input
        type="range"
        role="slider"
        className="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        {...{ value, min, max, step }}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        // After a drag, a pedal's arrow keys must still turn pages.
        onPointerUp={(event) => event.currentTarget.blur()}
        onClick={(event) => event.currentTarget.blur()}
        style={style as CSSProperties}
      />
    </>
  );
}
