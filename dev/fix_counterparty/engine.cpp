// A FIX 4.2 acceptor whose session layer is QuickFIX's, so that Sauda's is checked against code
// written by others. It holds no trading logic: it prints each application message that it
// receives as a line, and sends each line that it reads as a message.
//
// Usage: engine LISTENING_SOCKET_FD SETTINGS_PATH

#include <quickfix/Acceptor.h>
#include <quickfix/FileStore.h>
#include <quickfix/Session.h>
#include <quickfix/ThreadedSocketConnection.h>

#include <iostream>
#include <mutex>
#include <thread>

namespace tag = FIX::FIELD;

class LineBridge : public FIX::NullApplication {
  void onLogon(const FIX::SessionID& id) override { printLine("logon", id, ""); }
  void onLogout(const FIX::SessionID& id) override { printLine("logout", id, ""); }
  void fromApp(const FIX::Message& message, const FIX::SessionID& id) throw() override {
    printLine("message", id, message.toString());
  }

  void printLine(const char* event, const FIX::SessionID& id, const std::string& text) {
    std::lock_guard<std::mutex> lock(outputMutex);
    std::cout << event << ' ' << id.getTargetCompID() << ' ' << text << std::endl;
  }

  std::mutex outputMutex;
};

// QuickFIX's own acceptors listen on every interface. This one inherits a loopback socket.
class InheritedSocketAcceptor : public FIX::Acceptor {
 public:
  InheritedSocketAcceptor(int listener, FIX::Application& application,
                          FIX::MessageStoreFactory& stores, const FIX::SessionSettings& settings)
      : FIX::Acceptor(application, stores, settings), listener(listener) {}

 private:
  void onStart() override {
    for (int socket; (socket = accept(listener, nullptr, nullptr)) >= 0;) {
      std::thread([this, socket] {
        FIX::ThreadedSocketConnection connection(socket, getSessions(), getLog());
        while (connection.read()) {}
      }).detach();
    }
  }
  bool onPoll(double) override { return false; }
  void onStop() override {}

  int listener;
};

void addGroup(FIX::DataDictionary& dictionary, const std::string& messageType, int countTag,
              const std::vector<int>& tags) {
  FIX::DataDictionary group;
  for (int tag : tags) group.addField(tag);
  dictionary.addGroup(messageType, countTag, tags.front(), group);
}

// Debian ships QuickFIX without FIX42.xml, and a repeating group cannot be parsed undeclared.
std::shared_ptr<FIX::DataDictionary> buildDictionary() {
  auto dictionary = std::make_shared<FIX::DataDictionary>();
  std::vector<int> entry = {tag::MDEntryType, tag::MDEntryPx, tag::MDEntrySize,
                            tag::NumberOfOrders};
  addGroup(*dictionary, "W", tag::NoMDEntries, entry);
  entry.insert(entry.begin(), tag::MDUpdateAction);
  addGroup(*dictionary, "X", tag::NoMDEntries, entry);
  addGroup(*dictionary, "V", tag::NoMDEntryTypes, {tag::MDEntryType});
  addGroup(*dictionary, "V", tag::NoRelatedSym,
           {tag::Symbol, tag::SymbolSfx, tag::SecurityType, tag::MaturityMonthYear,
            tag::MaturityDay, tag::PutOrCall, tag::StrikePrice, tag::SecurityExchange});
  return dictionary;
}

int main(int, char** arguments) {
  FIX::SessionSettings settings(arguments[2]);
  LineBridge bridge;
  FIX::FileStoreFactory stores(settings);
  InheritedSocketAcceptor acceptor(std::stoi(arguments[1]), bridge, stores, settings);

  auto dictionary = buildDictionary();
  FIX::DataDictionaryProvider dictionaries;
  dictionaries.addTransportDataDictionary(FIX::BeginString("FIX.4.2"), dictionary);
  for (const auto& id : acceptor.getSessions()) {
    acceptor.getSession(id)->setDataDictionaryProvider(dictionaries);
  }
  acceptor.start();

  // A message for a disconnected session is stored, and resent when the peer asks for it.
  for (std::string line; std::getline(std::cin, line);) {
    FIX::Message message(line, *dictionary, false);
    FIX::Session::sendToTarget(message);
  }
  std::_Exit(0);
}
