import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { TowerTimeNote } from '@/components/common/TowerTimeNote'

type Props<Item> = {
  /** Fixed above the list. */
  toolbar: ReactNode
  /** The list. */
  children: ReactNode
  selectedItem?: Item
  renderPreview: (item: Item) => ReactNode
}

export function ListWithPreview<Item extends { id: string }>({
  toolbar,
  children,
  selectedItem,
  renderPreview
}: Props<Item>): ReactNode {
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <View className="gap-2 px-5 py-1">
          {toolbar}
          <TowerTimeNote />
        </View>
        {children}
      </View>
      {selectedItem && (
        <View key={selectedItem.id} className="w-1/2 max-w-[480px]">
          <ScrollView contentContainerClassName="gap-4 px-5 pb-5 pt-1">
            {renderPreview(selectedItem)}
          </ScrollView>
        </View>
      )}
    </View>
  )
}
