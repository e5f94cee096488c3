import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { Divider } from './Divider'

type Props = { children: ReactNode }

/** A short list of rows with hairlines between them. A long list uses `VirtualList`. */
export function RowGroup({ children }: Props): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  )
}
