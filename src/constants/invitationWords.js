// The words that invitations put beside a link. Each list has one line per language: English,
// German, French, Spanish, Italian, Russian, Turkish, Azerbaijani, Arabic and Chinese. An entry is
// a lower-case pattern that matches at the start of a word, and '_' stands for a space or a hyphen.

export const JOIN_WORDS = String.raw`
  join\b connect(?=_(?:here|at|via)\b)
  teilnehm teilzunehm teilnahme beitret beizutret beitritt nehmen_sie.*teil\b nimm.*teil\b einw[aä]hl (?:wähl|schalt)[a-z]*_(?:sie_)?(?:sich|dich|euch)_(?:bitte_|gerne?_)?hier_(?:ein|(?:da)?zu)\b (?:da)?zuschalt
  rejoi[ng] participe[rz]\b connecte[rz](?=_(?:ici|sur|via)\b)
  unir[stm]e [uú]nete [uú]nase participar con[eé]ct(?:ate|ese|ar[st]e)(?=_(?:aqu|en\b))
  partecipa(?:re)?\b unisciti unirsi unirti collegati collegarsi collegarti
  присоедин подключ
  katıl bağlan(?!tı)
  qoşul
  نضم لتحاق
  加入 入会 参会`;

// These words lead into a call only together with one of CALL_WORDS or LINK_WORDS.
export const ENTRY_WORDS = String.raw`
  enter\b attend\b connect\b access start\b launch watch listen tune_in go_to
  zugang betret starten zuhören
  acc[eéè][ds] connexion connecte entre[rz]\b suivre écoute[rz] assiste[rz]
  entra ingres con[eé]ct conexi[oó]n escucha asistir
  collegamento ascolta seguire
  войти вход перейти смотреть слушать участ
  giriş girmek izle dinle
  daxil_ol iştirak izlə dinlə
  دخول حضور مشاهدة ستماع
  进入 参加 观看 收听`;

// These words only point to a link, so they need one of CALL_WORDS or ENTRY_WORDS.
export const LINK_WORDS = String.raw`
  [a-z]*link\b url\b
  zum\b zur\b
  lien\b
  enlace v[ií]nculo liga\b
  ссылк
  bağlantı linki
  keçid
  رابط
  链接 地址 入口`;

// These words refer to the link that follows them.
export const POINTER_WORDS = String.raw`
  here\b link
  hier
  ici\b lien
  aqu[ií] enlace
  qui\b
  здесь сюда тут(?![а-я]) ссылк
  bura(?:ya|dan) bağlantı
  keçid
  هنا رابط
  这里 此处 链接`;

// At the end of a label, these words make the link the object of the verb before them. Turkish,
// Azerbaijani and Chinese have no line, because their verb follows the link.
export const LINK_PREPOSITIONS = String.raw`
  at via
  unter über
  sur
  en
  su tramite
  по через
  عبر`;

export const CALL_WORDS = String.raw`
  meeting call\b huddle conference webinar webcast session class(?:room)?\b lesson lecture visit\b consult interview room\b stream broadcast live\b video virtual online hearing town_?hall remotely
  besprechung konferenz sitzung [a-z]*raum\b sprechstunde vorlesung gespräch übertragung
  r[eé]uni[oó]n appel\b conférence webinaire séance salle\b salon\b cours\b entretien vidéo en_ligne direct\b à_distance
  llamada conferencia sesi[oó]n sala\b clase\b aula\b entrevista transmisi[oó]n en_línea a_distancia
  riunione chiamata conferenza incontro lezione stanza colloquio diretta visita da_remoto
  встреч звон созвон конференц собрани совещани вебинар трансляц заняти урок комнат консультац собеседован эфир онлайн видео удал[её]нно дистанционно
  toplantı görüşme ders oda yayın mülakat uzaktan
  görüş iclas zəng konfrans vebinar dərs otağ otaq onlayn
  جتماع مكالمة ندوة جلسة محاضرة غرفة لقاء بث مقابلة استشارة عن_بعد
  会议 通话 直播 课堂 上课 面试 研讨会 问诊 远程`;

// Each of these names a call without any other word.
export const VIDEO_CALL_WORDS = String.raw`
  video_?(?:call|chat|conferenc|meeting|visit|room|consult|appointment) (?:online|virtual|web)_(?:meeting|room|class|conference) waiting_room live_?stream telehealth
  video_?(?:konferenz|anruf|sprechstunde|termin|raum) web_?konferenz wartezimmer
  visio(?:conf|\b) vidéoconf appel_vidéo t[eé]l[eé]consult salle_d.attente (?:salle|classe)_virtuelle
  video_?llamada (?:sala|aula|reunión)_virtual sala_de_espera
  video_?(?:chiamata|conferenza) televisita (?:stanza|sala)_virtuale
  видео(?:звон|конференц|встреч|связ) онлайн_встреч вкс(?![а-я])
  görüntülü video_konferans çevrim_?içi_toplantı canlı_(?:ders|yayın)
  video_?(?:zəng|konfrans|görüş) onlayn_görüş
  مكالمة_(?:ال)?فيديو بث_(?:ال)?مباشر
  视频会议 视频通话 在线会议 线上会议`;

// Each of these names a call when it is the whole label: "Webcast:", but not "Last week's webcast:".
export const CALL_HEADING_WORDS = String.raw`
  (?:live_)?(?:webcast|webinar|broadcast) (?:conference_)?call
  (?:live_?)?übertragung
  webinaire (?:diffusion|retransmission)_en_direct appel
  (?:re)?transmisi[oó]n(?:_en_(?:vivo|directo))? llamada
  diretta(?:_streaming)? chiamata
  (?:прямая_|онлайн_)?трансляция прямой_эфир вебинар созвон(?:имся)? созваниваемся звонок
  yayın web_semineri
  (?:canlı_)?yayım vebinar zəng
  (?:ال)?بث (?:ال)?مكالمة
  (?:在线|网络|线上)?(?:直播|研讨会|通话)`;

// A label with one of these phrases says where the event takes place, online or not.
export const VENUE_WORDS = String.raw`
  (?:we|we.ll|we_will|let.s)_meet\b meet_(?:me|us)\b meeting_point see_you_(?:at|in|on)\b
  treffen_uns sehen_uns treffpunkt
  (?:se|nous)_retrouv point_de_rendez
  nos_(?:vemos|reunimos|encontramos) punto_de_encuentro
  ci_(?:vediamo|troviamo|incontriamo) ritrovo
  встречаемся встретимся собираемся место_встречи
  buluş(?:alım|uyoruz|acağız|ma_noktası)
  görüş(?:ürük|ək|əcəyik)
  س?نلتقي مكان_اللقاء
  见面 碰面 集合`;

// A label with one of these words describes something that accompanies a call.
export const MATERIAL_WORDS = String.raw`
  agenda slides? notes\b minutes\b record replay doc(?:s|uments?)?\b materials? papers?\b read\b forms?\b survey feedback regist sign_?up rsvp before\b guide instruction tips test\b check\b mailing newsletter wait(?:ing)?_?list community group\b channel workspace program book(?:ing)?\b pay ticket directions map\b
  tagesordnung folien protokoll aufzeichnung unterlagen dokument formular fragebogen umfrage anmeld anleitung vorab technik_?(?:test|check) anfahrt buch(?:en|ung) warteliste
  ordre_du_jour compte_rendu enregistrement diapo supports\b questionnaire sondage inscri avant\b liste_d.attente
  orden_del_día acta\b grabaci presentaci cuestionario encuesta antes\b guía prueba lista_de_espera
  ordine_del_giorno verbale modulo iscri prima\b istruzioni lista_d.attesa
  повестк протокол запис(?:ь|и) материал презентац документ анкет опрос регистрац инструкц провер (?:лист|спис)[а-я]*_ожидания
  gündem kayıt kaydı sunum belge anket kılavuz bekleme_liste
  gündəlik qeydiyyat təqdimat sənəd sorğu təlimat gözləmə_siyahı
  جدول_(?:ال)?أعمال تسجيل(?!_الدخول) مستند ستبيان محضر دليل قائمة_الانتظار
  议程 纪要 录制 录像 回放 资料 材料 文档 问卷 报名 注册 指南 候补`;

// Labels of help, dial-in, cancellation and legal links.
export const AUXILIARY_WORDS = String.raw`
  need_help help\W*$ help_cent get_help learn_more_about_(?:meet|teams|zoom) trouble (?:tech(?:nical)?|contact)_support can.?t_join meeting_options (?:local|phone|in|international|more|other)_numbers? (?:download|install|get)_(?:the_)?(?:app|client) system_(?:check|test|requirements) cancel(?:\b|lation) reschedul unsubscrib opt_out privacy terms_(?:of|and) disclaimer powered_by (?:get|sent_from)_outlook
  hilfe\W*$ besprechungsoptionen einwahlnummer absagen stornier verschieben umbuchen abmelden abbestellen datenschutz impressum
  besoin_d.aide aide\W*$ options_de_réunion annul reprogramm replanifi d[eé]sinscri d[eé]sabonn confidentialité
  ayuda\W*$ opciones_de_(?:la_)?reunión cancelar darse_de_baja darte_de_baja privacidad
  aiuto\W*$ opzioni_riunione disdi riprogramm disiscri
  справка нужна_помощь помощь:?\s*$ отмен(?:ить|а) перенести отписа конфиденциальност
  yardım(?:_mı|:?\s*$) iptal yeniden_planla abonelik gizlilik
  kömək:?\s*$ ləğv abunə məxfilik
  مساعدة لغاء إعادة_(?:ال)?جدولة خصوصية
  帮助 取消 改期 退订 隐私`;

// Labels of the link that a service adds for the meeting's host.
export const HOST_LINK_WORDS = String.raw`
  you(?:_are|.re)_(?:an?|the)_host\b for_(?:the_)?hosts?\b hosts?_(?:link|information|only)
  gastgeber_sind für_gastgeber gastgeber_?(?:link|information)
  êtes_(?:un_|l.)?(?:hôte|organisateur)
  es_(?:el_|un_)?(?:anfitrión|organizador)
  (?:sei|è)_(?:un_|l.)organizzatore
  (?:вы|являетесь|для)_организатор
  toplantı_sahibi(?:yseniz|_için)
  təşkilatçı(?:sınızsa|_üçün)
  كنت_(?:ال)?مضيف
  是主持人 主持人(?:链接|信息)`;

// Whole words that a generated label has beside those of the lists above.
export const LABEL_FILLER_WORDS = String.raw`
  an? the this that our your you us to from on in of or and via with by using for at is can please click tap use here below following now get need find check dial numbers be ready when first starts computer browser pc mac mobile app device event appointment booking microsoft google cisco personal unique individual
  de[mnrs] die das diese[mnr]? ihre?[mnr]? sie am an auf mit per über oder und bitte hier jetzt klicken um termin unter dein(?:e[mnr]?)? persönliche[mnr]? folgende[mnr]?
  l[ae]s? l d de du à partir au ce cette votre vous nous pour par avec sur ou et ici cliquez maintenant ordinateur rendez voici ton personnel suivant ci dessous
  el del al mi su tu este esta para por con en desde o y aquí haga haz clic ahora cita siguiente
  il di dal alla della tramite qui clicca fai ora appuntamento su suo tuo ecco personale seguente
  к в на по для через с или и здесь тут нажмите чтобы сейчас ваша? твоя (?:персональн|личн|индивидуальн|следующ)(?:ая|ой) ниже
  bu için ile şimdi buraya tıklayın size özel kişisel aşağıdaki
  üçün ilə indi bilər(?:siniz)? sizin şəxsi fərdi aşağıdakı
  إلى الى في عبر من هنا اضغط انقر الآن التالي أدناه الخاص بك الشخصي خلال
  请 通过 以下 点击 此处 这里 立即 您 你 的 专属 个人 下方`;

export const PASSCODE_WORDS = String.raw`
  pass_?code password pin\b
  kenncode kennwort passwort kennung zugangscode
  code_secret mot_de_passe
  código_de_acceso contraseña clave\b
  codice_d.accesso
  код_доступа секретный_код пароль пин
  parola şifre geçiş_kodu
  parol şifrə giriş_kodu
  رمز_(?:المرور|الدخول) كلمة_(?:المرور|السر)
  密码`;

// A passcode with one of these words before it is not the attendee's passcode for the call.
export const OTHER_PASSCODE_WORDS = String.raw`
  host\b moderat wi_?fi door gate\b record phone dial
  wlan gastgeber tür
  porte\b hôte
  puerta anfitri
  organizzator
  организатор
  主持人`;

export const INVITATION_WORDS = String.raw`
  (?!^invite\b)invit
  lädt eingeladen
  пригла
  davet
  dəvət
  يدعو
  邀请`;

// The last line of a message before its signature.
export const CLOSING_WORDS = String.raw`
  (?:(?:best|kind|warm|with)_)?regards best(?:_wishes)? all_the_best (?:many_)?thanks thank_you cheers (?:yours_)?sincerely warmly sent_from_my.*
  (?:mit_)?(?:freundliche|beste|viele|liebe|herzliche)n?_grü(?:ß|ss)en? gru(?:ß|ss) grüße danke mfg vg lg
  (?:bien_)?cordialement bien_à_(?:vous|toi) merci
  (?:un_)?saludos?(?:_cordial(?:es)?)? atentamente gracias
  (?:(?:cordiali|distinti)_)?saluti grazie a_presto
  с_уважением спасибо
  saygılar(?:ımla)? teşekkürler [iİ]yi_çalışmalar
  hörmətlə təşəkkürlər
  (?:مع_)?(?:أطيب_|خالص_)?(?:تحياتي|التحيات|التحية) شكرا
  此致 祝好 谢谢 顺祝商祺`;

export const SERVICE_WORDS = String.raw`zoom teams webex meet\b skype jitsi bigbluebutton bbb\b
  nextcloud go_?to_?(?:meeting|webinar) whereby chime facetime discord slack whatsapp signal\b zoho
  ringcentral pexip`;

// The names of call services in other scripts, each with its name in CONFERENCE_SERVICES.
export const LATIN_NAME_BY_SERVICE_NAME = {
  зум: 'zoom',
  тимс: 'teams',
  телемост: 'telemost',
  زوم: 'zoom',
  تيمز: 'teams',
  腾讯会议: 'voov',
  钉钉: 'dingtalk',
  飞书: 'feishu',
};

// "Join our Slack" is an invitation to a chat, unless the label also has one of CALL_WORDS.
export const MESSENGER_WORDS = String.raw`slack discord whatsapp signal\b telegram mattermost wechat
  слак дискорд ватсап телеграм واتساب تي?ليجرام 微信`;
