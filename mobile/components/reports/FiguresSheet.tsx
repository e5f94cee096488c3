import type { ReactNode } from 'react'

import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { Section } from '@/components/common/Section'
import { Sheet } from '@/components/common/Sheet'
import { ValueRow } from '@/components/common/ValueRow'

export type FigureGroup = { title: string; figures: { label: string; value: string }[] }

type Props = { title: string; definition: string; groups: FigureGroup[]; onClose: () => void }

/** A metric's definition and every value of its charts, as their text alternative. */
export function FiguresSheet({ title, definition, groups, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Callout tone="neutral" icon="information-circle-outline" text={definition} />
      {groups.map((group) => (
        <Section key={group.title} title={group.title}>
          <Card className="gap-3">
            {group.figures.map((figure, index) => (
              <ValueRow key={index} {...figure} />
            ))}
          </Card>
        </Section>
      ))}
    </Sheet>
  )
}
