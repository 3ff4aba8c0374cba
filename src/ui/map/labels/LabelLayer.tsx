import {memo, type ReactElement} from 'react';
import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';

import {boxOf, type Box} from '../../../core/geometry/planar';
import {Icon} from '../../components/Icon';
import {colours, fonts} from '../../theme';
import {openBox} from '../drawing/flatten';
import {footerBox} from '../MapFooter';
import type {Label, PlanMapProps, Size, Tag, Viewport} from '../types';
import {useViewport} from '../ViewportContext';
import {placeLabels, TAG} from './placeLabels';

/** Larger type would leave room for no label; the object list has it in full. */
const MOST_FONT_SCALE = 1.4;

export const TagPlate = memo(function TagPlate({
  icon,
  title,
  detail,
  note,
  fill,
  ink,
}: Tag): ReactElement {
  const line = (
    text: string | undefined,
    fontFamily: string,
  ): ReactElement | null =>
    text ? (
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MOST_FONT_SCALE}
        style={[styles.line, {color: ink, fontFamily}]}>
        {text}
      </Text>
    ) : null;
  return (
    <View
      style={[
        styles.plate,
        icon && !!fill && styles.badge,
        {backgroundColor: fill},
      ]}>
      {icon && <Icon name={icon} size={fill ? 14 : 18} colour={ink} />}
      {title || detail ? (
        <View style={[styles.lines, icon && styles.afterIcon]}>
          {line(title, fonts.medium)}
          {line(detail, fonts.regular)}
          {line(note, fonts.bold)}
        </View>
      ) : null}
    </View>
  );
});

type PlacedProps = Tag & Size & {left: number; top: number; testID: string};

/** Its props are plain values, so an edit draws again only the labels that it changes. */
const PlacedTag = memo(function PlacedTag({
  left,
  top,
  width,
  height,
  testID,
  ...tag
}: PlacedProps): ReactElement {
  return (
    <View
      testID={testID}
      style={[
        styles.place,
        {width, height, transform: [{translateX: left}, {translateY: top}]},
      ]}>
      <TagPlate {...tag} />
    </View>
  );
});

/** Where the open part of the screen lies on a sheet that is drawn at the same zoom. */
function openPart(screen: Viewport, sheet: Viewport): Box | undefined {
  if (screen.zoom !== sheet.zoom) return undefined;
  const {minX, minY, maxX, maxY} = openBox(screen);
  const corners = [
    {x: minX, y: minY},
    {x: maxX, y: maxY},
  ];
  return boxOf(corners.map(screen.toPosition).map(sheet.toScreen));
}

type Props = Pick<PlanMapProps, 'buttonsOver'> & {
  labels: Label[];
  /** What the screen shows, where the layer is drawn on a larger sheet. */
  screen?: Viewport;
};

export const LabelLayer = memo(function LabelLayer({
  labels,
  screen,
  buttonsOver,
}: Props): ReactElement[] {
  const view = useViewport();
  const fontScale = Math.min(useWindowDimensions().fontScale, MOST_FONT_SCALE);
  const open = openPart(screen ?? view, view);
  const covered = open && [
    // The bar of buttons along the top.
    {...open, minY: open.minY - (screen ?? view).insets.top, maxY: open.minY},
    footerBox(open, fontScale),
    ...(buttonsOver?.(open) ?? []),
  ];
  return placeLabels(labels, view, fontScale, open, covered).map(
    ({key, tag, box}) => (
      <PlacedTag
        key={key}
        testID={`map.label.${key}`}
        left={Math.round(box.minX)}
        top={Math.round(box.minY)}
        width={box.maxX - box.minX}
        height={box.maxY - box.minY}
        {...tag}
      />
    ),
  );
});

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  badge: {
    minWidth: TAG.icon,
    minHeight: TAG.icon,
    paddingHorizontal: 2,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colours.ground,
  },
  lines: {
    flexShrink: 1,
    paddingHorizontal: TAG.padding - 1,
    paddingVertical: 2,
  },
  afterIcon: {paddingLeft: 3, paddingRight: 2},
  line: {
    fontSize: TAG.fontSize,
    lineHeight: TAG.lineHeight,
    textAlign: 'center',
  },
});
