// NativeWind registers React Native's components by itself only outside tests.
const { cssInterop } = require('nativewind')
const { Pressable, ScrollView, Text, TextInput, View } = require('react-native')

for (const component of [Pressable, Text, TextInput, View]) {
  cssInterop(component, { className: 'style' })
}
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' })
