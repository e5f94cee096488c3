import auth from './auth.json'
import chat from './chat.json'
import common from './common.json'
import home from './home.json'
import inbox from './inbox.json'
import more from './more.json'
import office from './office.json'

export const en = { auth, chat, common, home, inbox, more, office }
