import type { Amenity } from '@oriel/contract/amenities/schemas'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Section } from '@/components/common/Section'

import { AmenityTile } from './AmenityTile'

type Props = { title: string; amenities: Amenity[] }

const MIN_WIDTHS = { twoColumns: 300, threeColumns: 700 }

/** With two columns and an odd count, the first tile spans both, so that no row has a gap. */
export function AmenitySection({ title, amenities }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions()
  if (amenities.length === 0) return null

  function getColumnClass(index: number): string {
    const scaledWidth = width / fontScale
    if (scaledWidth >= MIN_WIDTHS.threeColumns) return 'w-1/3'
    const isLeadTile = index === 0 && amenities.length % 2 === 1
    return isLeadTile || scaledWidth < MIN_WIDTHS.twoColumns ? 'w-full' : 'w-1/2'
  }

  return (
    <Section title={title}>
      <View className="-mx-1.5 flex-row flex-wrap gap-y-4">
        {amenities.map((amenity, index) => (
          <View key={amenity.id} className={`px-1.5 ${getColumnClass(index)}`}>
            <AmenityTile amenity={amenity} isCompact={getColumnClass(index) === 'w-1/2'} />
          </View>
        ))}
      </View>
    </Section>
  )
}
