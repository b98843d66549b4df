import { leavesOf, runsRightToLeft, typedWordsOf, type RichBlock } from '@hybrid-school/core'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, radius, space } from '../../../theme'
import { Text } from '../../ui'
import type { RichTextLook } from '../PlainText'
import { FormulaLine, Paragraph } from './Paragraph'
import { Picture } from './Picture'
import { CODE_FONT, useSetting } from './setting'
import { Sideways } from './Sideways'
import { SoundClip } from './SoundClip'
import { Table } from './Table'

type Level = Pick<RichTextLook, 'level'>

/** A list, a quotation or a table runs the way of its first words. */
function isRightToLeft(block: RichBlock) {
  const first = leavesOf([block]).find((leaf) => leaf.type === 'paragraph')
  return !!first && runsRightToLeft(typedWordsOf(first))
}

function List({ block }: { block: Extract<RichBlock, { type: 'list' }> }) {
  const { variant, color, size } = useSetting()
  const { items, start } = block
  const reversed = isRightToLeft(block)
  return (
    <View role="list" style={styles.list}>
      {items.map((blocks, at) => (
        <View key={at} role="listitem" style={[styles.item, reversed && styles.reversed]}>
          <Text
            {...{ variant, color }}
            style={[styles.marker, reversed && styles.markerOnRight, { minWidth: size }]}
          >
            {start === undefined ? '•' : `${start + at}.`}
          </Text>
          <View style={styles.fill}>
            <Contents blocks={blocks} />
          </View>
        </View>
      ))}
    </View>
  )
}

const Block = memo(function Block({ block, level }: Level & { block: RichBlock }) {
  switch (block.type) {
    case 'paragraph':
      return <Paragraph paragraph={block} level={level} />
    case 'formula':
      return <FormulaLine formula={block.formula} />
    case 'picture':
      return <Picture key={block.mediaUrl} picture={block} />
    case 'sound':
      return <SoundClip key={block.mediaUrl} mediaUrl={block.mediaUrl} title={block.title} />
    case 'code':
      return (
        <Sideways>
          <Text style={styles.code}>{block.text}</Text>
        </Sideways>
      )
    case 'rule':
      return <View style={styles.rule} />
    case 'quote':
      return (
        <View style={isRightToLeft(block) ? styles.quoteOnRight : styles.quote}>
          <Blocks blocks={block.blocks} />
        </View>
      )
    case 'list':
      return <List block={block} />
    case 'table':
      return <Table rows={block.rows} reversed={isRightToLeft(block)} Content={Contents} />
  }
})

/** In the view of a cell or an item, which spaces them: a view more for each is slow. */
function Contents({ blocks, level }: Level & { blocks: RichBlock[] }) {
  return blocks.map((block, at) => <Block key={at} block={block} level={at ? undefined : level} />)
}

export const Blocks = (props: Level & { blocks: RichBlock[] }) => (
  <View style={styles.blocks}>
    <Contents {...props} />
  </View>
)

const styles = StyleSheet.create({
  blocks: { flexShrink: 1, gap: space.md },
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.sm },
  reversed: { flexDirection: 'row-reverse' },
  marker: { flexShrink: 0, textAlign: 'center' },
  markerOnRight: { writingDirection: 'rtl' },
  fill: { flex: 1, gap: space.md },
  code: {
    flexGrow: 1,
    flexShrink: 0,
    padding: space.md,
    fontFamily: CODE_FONT,
    borderRadius: radius.sm,
    backgroundColor: colors.divider,
  },
  rule: { height: 1, backgroundColor: colors.border },
  quote: { paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.accent },
  quoteOnRight: { paddingRight: space.md, borderRightWidth: 3, borderColor: colors.accent },
})
